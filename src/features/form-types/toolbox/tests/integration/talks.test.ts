import { startCrewForm } from '../../../../../../test/crewActions';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { languages } from '../../../../../domain/locale';
import { createTextResolver } from '../../../../../domain/services/builtInText';
import { commonHazards } from '../../../commonHazards';
import { planTopicChange } from '../../domain/planTopicChange';
import { appendTalk, findTalk, talkVocabulary } from '../../domain/talks';
import { toolboxDefinition } from '../../domain/toolboxDefinition';

const resolveText = createTextResolver(toolboxDefinition, 'en');
const { ladder: ladderTalk, noise: noiseTalk } = talkVocabulary.entries;

test.each(languages)(
  'each talk in %s has a reason, five to eight points and two questions',
  language => {
    const resolveInLanguage = createTextResolver(toolboxDefinition, language);
    for (const { hazard } of commonHazards) {
      expect(resolveInLanguage(findTalk(hazard, resolveInLanguage))).toMatch(
        /^.+:\n.+\n\n.+:\n(• [^\d\n]+\n){5,8}\n.+:\n1\. .+\?\n2\. .+\?$/,
      );
    }
  },
);

test('a typed topic finds its talk whatever its case and spacing', () => {
  expect(findTalk(' LADDER ', resolveText)).toEqual(ladderTalk);
});

test.each([
  ['blank notes are filled', ' ', ladderTalk],
  ['another talk is replaced', noiseTalk, ladderTalk],
  ['typed notes are kept', 'Use the new ladder', 'Use the new ladder'],
])('when a topic is picked, %s', (_description, notes, expectedNotes) => {
  expect(planTopicChange('ladder', notes)['data.notes']).toEqual(expectedNotes);
});

test('a talk is appended after typed notes', () => {
  expect(appendTalk('Use the new ladder\n', ladderTalk, resolveText)).toBe(
    `Use the new ladder\n\n${resolveText(ladderTalk)}`,
  );
});

test('a talk that was edited is not offered again', () => {
  const notes = resolveText(ladderTalk).replace('rope', 'hoist');
  expect(appendTalk(notes, ladderTalk, resolveText)).toBeUndefined();
});

test('a signed talk prints the wording that was stored with the signature', async () => {
  const { phone, core, actions } = launchTestApp();
  const form = await startCrewForm(actions, {
    names: ['Ana'],
    signedCount: 1,
    data: { notes: ladderTalk },
  });
  const wording = form.signedWording[ladderTalk.key];
  expect(Object.keys(wording)).toEqual([...languages]);
  const earlierWording = Object.fromEntries(languages.map(language => [language, 'Earlier words']));
  await core.formStore.put([{ ...form, signedWording: { [ladderTalk.key]: earlierWording } }]);
  expect(await renderPdfText(phone, form.id)).toContain('Earlier words');
});
