import { msg } from '@lingui/core/macro';
import type { RowMessages } from '../../components';

export const itemRowMessages: RowMessages = {
  addLabel: msg`Add item`,
  getTitle: rowNumber => msg`Item ${rowNumber}`,
  getRemoveLabel: rowNumber => msg`Remove item ${rowNumber}`,
  getRemoveQuestion: rowNumber => msg`Remove item ${rowNumber}?`,
};
