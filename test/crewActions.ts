const crewFieldNames = { hazard: 'workers', toolbox: 'attendees' };

export const createCrew = names =>
  names.map((name, index) => ({ signatureId: `member-${index}`, name, company: '' }));

/** Stores a crew form that lists `names`, the first `signedCount` of whom have signed. */
export async function startCrewForm(
  actions,
  { type = 'toolbox', names = [], signedCount = 0, data = {}, projectId = undefined } = {},
) {
  const crew = createCrew(names);
  let form = await actions.start(type, { [crewFieldNames[type]]: crew, ...data }, projectId);
  for (const { name, signatureId } of crew.slice(0, signedCount)) {
    form = await actions.sign(form.id, name, signatureId);
  }
  return form;
}
