import { editsOf } from '../src/domain/entities/FieldForm';
import { jpegBytes } from './standIns/scenePainter';

/** What a user does, through the services of a launched test phone. */
export function formActions(services) {
  const { formStore, files, newId } = services('core');
  const actions = {
    addProject: (entry = {}) =>
      services('projects').save.add({
        name: 'Harbour View',
        jobNumber: '2614',
        contacts: [
          { id: newId(), name: 'Dana Whitfield', role: 'Client', email: 'dana@client.example' },
          { id: newId(), name: 'Omar Haddad', role: 'Consultant', email: 'omar@consult.example' },
        ],
        ...entry,
      }),
    async start(type, data = {}, projectId = undefined) {
      const form = await services('forms').start.execute({
        type,
        projectId: projectId ?? (await actions.addProject()).id,
      });
      return actions.edit(form.id, data);
    },
    async edit(formId, data, header = {}) {
      const form = await formStore.get(formId);
      return services('forms').saveEdits.execute(formId, {
        ...editsOf(form),
        ...header,
        data: { ...form.data, ...data },
      });
    },
    /** Adds a picked image to an RFI, and returns the saved form. */
    async addPhoto(formId, caption = '', bytes = jpegBytes(1600, 1200)) {
      const pickedPath = `tmp/${newId()}.jpg`;
      await files.writeBase64(pickedPath, Buffer.from(bytes).toString('base64'));
      let form = await formStore.get(formId);
      await services('addPhoto').execute(pickedPath, {
        getPhotos: () => form.data.photos,
        async appendPhoto(photo) {
          form = await actions.edit(formId, {
            photos: [...form.data.photos, { ...photo, caption }],
          });
        },
      });
      return form;
    },
    sign: (formId, signerName = 'Dana Whitfield', signatureId = undefined) =>
      services('signForm').execute({
        formId,
        signerName,
        signatureId,
        ink: {
          width: 900,
          height: 300,
          images: [],
          labels: [],
          paths: [{ d: `M0 0L${[...Buffer.from(signerName)].join(' 9 ')} 9`, stroke: '#000000' }],
        },
      }),
    async send(formId) {
      const { deliver } = services('delivery');
      const parcel = await deliver.pack(formId);
      return (await deliver.compose(parcel)) === 'sent' ? deliver.recordSent(parcel) : parcel.form;
    },
  };
  return actions;
}
