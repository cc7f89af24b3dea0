import { msg } from '@lingui/core/macro';
import { useEffect, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formSessionsToken } from '../../../application/sharedTokens';
import { PinnedTextScope, PushButton, Txt } from '../../../components';
import { describeError } from '../../../domain/errors';
import { useLocale, useSaveFailure, useService } from '../../../hooks';

/** Stands over every screen while edits are unsaved, and saves when the app is left or returns. */
export function UnsavedBanner(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { flushChanges } = useService(formSessionsToken);
  const failure = useSaveFailure();
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushChanges);
    return () => subscription.remove();
  }, [flushChanges]);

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
                {t(msg`Could not save`)}
              </Txt>
              <Txt variant="small" tone="alarm" numberOfLines={3}>
                {t(
                  msg`Your edits are kept while the app is open. ${{ reason: describeError(failure, locale) }}`,
                )}
              </Txt>
            </View>
            <PushButton label={t(msg`Retry`)} onPress={flushChanges} />
          </PinnedTextScope>
        </View>
      </View>
    )
  );
}
