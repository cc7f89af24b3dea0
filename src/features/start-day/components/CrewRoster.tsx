import { msg } from '@lingui/core/macro';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphButton, TextBox, TickRow, TitledGroup } from '../../../components';
import type { Locale } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import type { RosterEntry } from '../domain/roster';
import type { MorningCrewModel } from '../hooks/useMorningCrew';

function describeSigning({ signedForms }: RosterEntry, { t }: Locale): string | undefined {
  const [firstForm, secondForm] = signedForms;
  if (!firstForm) {
    return undefined;
  }
  return secondForm
    ? t(msg`Signed both`)
    : t(msg`Signed only ${{ number: firstForm.form.number }}`);
}

/** A tick lists a person on both forms. People from recent days start unticked. */
export function CrewRoster({ model }: { model: MorningCrewModel }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <TitledGroup title={t(msg`Who is here today`)}>
      {model.roster.length > 0 && (
        <View className="-mt-2 gap-1">
          {model.roster.map(entry => (
            <TickRow
              key={entry.key}
              label={entry.name}
              hint={describeSigning(entry, locale)}
              on={entry.person !== undefined}
              onChange={() => model.toggleEntry(entry)}
            />
          ))}
        </View>
      )}
      <TextBox
        label={t(msg`Someone new`)}
        placeholder={t(msg`Name`)}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={model.newName}
        hint={model.isNewNameListed ? t(msg`Already listed`) : undefined}
        onChangeText={model.setNewName}
        onSubmitEditing={model.addNewName}
        trailing={
          <GlyphButton
            name={t(msg`Add to the crew`)}
            icon={UserPlus}
            look="link"
            onPress={model.addNewName}
          />
        }
      />
    </TitledGroup>
  );
}
