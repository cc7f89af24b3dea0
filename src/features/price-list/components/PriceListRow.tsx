import { msg } from '@lingui/core/macro';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';
import { formatPriceCount } from '../domain/priceText';
import { usePriceCount } from '../hooks/priceListQueries';

/** The row on the Settings tab. */
export function PriceListRow(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const priceCount = usePriceCount();
  return (
    <LinkRow
      icon={Tags}
      label={t(msg`Price list`)}
      value={
        priceCount ? formatPriceCount(priceCount, locale) : t(msg`Your items and labour rates`)
      }
      onPress={() => stack.navigate('PriceList')}
    />
  );
}
