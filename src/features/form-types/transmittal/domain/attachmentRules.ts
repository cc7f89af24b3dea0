import equal from 'fast-deep-equal';
import type { AttachedFile } from '../../../../domain/entities/AttachedFile';
import type { FormDefinition } from '../../../../domain/FormDefinition';
import { limits } from '../../../../domain/limits';
import { splitFileName } from '../../../../domain/services/attachments';
import { foldText, oneLine } from '../../../../domain/services/text';
import type { TransmittalData, TransmittalItem } from './TransmittalData';

const buildItem = ({ name }: AttachedFile): TransmittalItem => ({
  desc: splitFileName(name).stem,
  copies: 1,
  docNo: '',
  revision: '',
});

/** A file gets an item row unless one already names it. The row goes with the file if it is unedited. */
export const attachmentRules: FormDefinition<TransmittalData>['attachmentRules'] = {
  add: (data, file) => {
    const item = buildItem(file);
    const isListed = data.items
      .flatMap(({ desc, docNo }) => [desc, docNo])
      .some(text => foldText(oneLine(text)) === foldText(item.desc));
    return isListed || data.items.length >= limits.rows
      ? data
      : { ...data, items: [...data.items, item] };
  },
  remove: (data, file) => ({
    ...data,
    items: data.items.filter(item => !equal(item, buildItem(file))),
  }),
};
