import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { FormTypeModule } from '../../../components';
import { RfiSection } from './components/RfiSection';
import { rfiDefinition } from './domain/rfiDefinition';

export const rfiType: FormTypeModule = {
  definition: rfiDefinition,
  icon: MessageCircleQuestionMark,
  Section: RfiSection,
  isEvidenceExpanded: true,
};
