import { msg } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  DetailHeading,
  GlyphButton,
  PushButton,
  ScreenFrame,
  ScrollBody,
  TitledGroup,
  Txt,
  WhenLoaded,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { TemplateRow } from '../components/TemplateRow';
import { builtInChecklists } from '../domain/builtInChecklists';
import { toChecklistTemplate } from '../domain/checklistText';
import { useChecklistsScreen } from '../hooks/useChecklistsScreen';

export function ChecklistsScreen(): ReactElement {
  const { t } = useLocale();
  const model = useChecklistsScreen();
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Checklists`)} onBack={model.goBack} />
      <WhenLoaded source={model.company} errorTitle={t(msg`Could not open your settings`)}>
        {({ checklists }) => (
          <ScrollBody>
            <TitledGroup title={t(msg`Your checklists`)} bare>
              {checklists.length === 0 && (
                <Txt variant="small" tone="muted" className="px-1">
                  {t(msg`None yet. Tap New checklist to type or paste one.`)}
                </Txt>
              )}
              {checklists.map(checklist => (
                <View key={checklist.id} className="-mr-2 flex-row items-center">
                  <View className="flex-1">
                    <TemplateRow
                      template={toChecklistTemplate(checklist)}
                      onPress={model.openEditor}
                    />
                  </View>
                  <GlyphButton
                    name={t(msg`Delete the checklist ${{ name: checklist.name }}`)}
                    icon={Trash2}
                    size={20}
                    look="quiet"
                    onPress={() => model.confirmDeletion(checklist)}
                  />
                </View>
              ))}
            </TitledGroup>
            <TitledGroup title={t(msg`Built-in checklists`)} bare>
              <Txt variant="small" tone="muted" className="px-1">
                {t(msg`Tap one to start your own from a copy.`)}
              </Txt>
              {builtInChecklists.map(template => (
                <TemplateRow key={template.id} template={template} onPress={model.openEditor} />
              ))}
            </TitledGroup>
          </ScrollBody>
        )}
      </WhenLoaded>
      <ActionBar>
        <PushButton
          label={t(msg`New checklist`)}
          icon={Plus}
          className="grow"
          onPress={model.openEditor}
        />
      </ActionBar>
    </ScreenFrame>
  );
}
