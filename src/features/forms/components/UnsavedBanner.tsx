import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedTextScope, PushButton, Txt } from '../../../components';
import { useService } from '../../../hooks';

/** Stands over every screen while edits are unsaved, and saves when the app is left or returns. */
export function UnsavedBanner(): ReactNode {
  const { drafts } = useService('forms');
  const failure = useSyncExternalStore(drafts.subscribe, drafts.failure);
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', drafts.flush);
    return () => subscription.remove();
  }, [drafts]);

  return (
    failure !== undefined && (
      <View
        className="bg-alarm"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-3 px-4 py-2">
          <PinnedTextScope>
            <View role="alert" aria-live="assertive" className="flex-1">
              <Txt variant="strong" tone="alarm">
                Could not save
              </Txt>
              <Txt variant="small" tone="alarm" numberOfLines={3}>
                Your edits are kept while the app is open. {failure}
              </Txt>
            </View>
            <PushButton label="Retry" onPress={drafts.flush} />
          </PinnedTextScope>
        </View>
      </View>
    )
  );
}
