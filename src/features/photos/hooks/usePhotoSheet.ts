import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formSessionsToken } from '../../../application/sharedTokens';
import { useService } from '../../../hooks';

export type PhotoSheetMode = 'view' | 'markup';

interface PhotoSheetState {
  isOpen: boolean;
  /** `index` and `mode` keep their values after closing, so the content lasts through the fade. */
  index: number;
  mode: PhotoSheetMode;
}

export interface PhotoSheetModel extends PhotoSheetState {
  openPhoto(index: number, mode: PhotoSheetMode): void;
  closeSheet(): void;
}

export function usePhotoSheet(): PhotoSheetModel {
  const { flushChanges } = useService(formSessionsToken);
  const [state, setState] = useState<PhotoSheetState>({ isOpen: false, index: 0, mode: 'view' });
  return {
    ...state,
    openPhoto: (index, mode) => {
      Keyboard.dismiss();
      setState({ isOpen: true, index, mode });
    },
    closeSheet: () => {
      setState({ ...state, isOpen: false });
      flushChanges();
    },
  };
}
