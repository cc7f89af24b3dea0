import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow } from '../../../components';
import { useStartDayCard } from '../hooks/useStartDayCard';

/** Shows only once a project has an earlier assessment. */
export function StartDayCard({ projectId }: { projectId?: string }): ReactNode {
  const model = useStartDayCard(projectId);
  return (
    model && (
      <View className="pt-3">
        <LinkRow icon={Sunrise} label={model.label} value={model.detail} onPress={model.openDay} />
      </View>
    )
  );
}
