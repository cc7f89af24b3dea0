const createContactOperation = changeContacts => async context =>
  context.device.projectStore.update(await context.pickProjectId(), project => ({
    ...project,
    contacts: changeContacts(project.contacts, context),
  }));

export const operations = {
  editCompany: ({ device, createText, pick }) =>
    device.saveCompany({ [pick(['phone', 'footer'])]: pick([createText(), createText(), '']) }),

  addProject: async ({ device, createText }) =>
    (await device.projectStore.allRows()).length < 2 && device.addProject({ name: createText() }),

  addContact: createContactOperation((contacts, { device, createText }) => [
    ...contacts,
    { id: device.core.newId(), name: createText(), role: '', email: '' },
  ]),

  editContact: createContactOperation((contacts, { createText, pick }) =>
    contacts.map((contact, index) =>
      index === 0 ? { ...contact, [pick(['name', 'role'])]: createText() } : contact,
    ),
  ),

  removeContact: createContactOperation(contacts => contacts.slice(1)),

  changeClock: ({ device, pick }) => device.advanceDays(pick([-365, -1, 1, 365])),
};
