import { msg } from '@lingui/core/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { BottomSheet, PushButton } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { useTemplateChooser } from '../hooks/useTemplateChooser';
import { TemplateRow } from './TemplateRow';

/** A button that opens the list of checklists, and copies the chosen one into the form. */
export function TemplateChooser(): ReactElement {
  const { t } = useLocale();
  const model = useTemplateChooser();
  return (
    <>
      <PushButton
        label={t(msg`Choose a checklist`)}
        icon={ListChecks}
        look="tinted"
        onPress={model.openSheet}
      />
      <BottomSheet
        open={model.isOpen}
        title={t(msg`Choose a checklist`)}
        onClose={model.closeSheet}
        onClosed={model.runPendingAction}
      >
        {model.templates.map(template => (
          <TemplateRow key={template.id} template={template} onPress={model.selectTemplate} />
        ))}
        <PushButton
          label={t(msg`New checklist`)}
          icon={Plus}
          look="tinted"
          onPress={model.createTemplate}
        />
      </BottomSheet>
    </>
  );
}
