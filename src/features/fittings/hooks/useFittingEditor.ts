import { useContext, useEffect } from 'react';

import { Keyboard } from 'react-native';
import { FocusContext, useFieldStore, useFieldWriter } from '../../../components';
import { isInvalidInput } from '../../../domain/entities/NumericInput';
import { inchKeys, type DimensionKey, type DuctShape, type Fitting } from '../domain/Fitting';
import { listDimensionFields, type DimensionField } from '../domain/fittingFields';
import { getShapeChanges } from '../domain/startFitting';

export interface FittingEditorModel {
  dimensionFields: DimensionField[];
  /** Handles the keyboard's Next key. After the last dimension it dismisses the keyboard. */
  focusNextField(currentKey: DimensionKey): void;
  setShape(shape: DuctShape): void;
  setLength(inches: number): void;
}

/** `name` is the field name of `fitting`. */
export function useFittingEditor(name: string, fitting: Fitting): FittingEditorModel {
  const writeFields = useFieldWriter();
  const { getValue } = useFieldStore();
  const focus = useContext(FocusContext);
  const dimensionFields = listDimensionFields(fitting);

  // Changing an option can hide fields. Invalid text in a hidden field would block the form.
  useEffect(() => {
    const visibleKeys = listDimensionFields(fitting).map(({ key }) => key);
    for (const key of inchKeys) {
      const figure = fitting[key];
      if (isInvalidInput(figure) && !visibleKeys.includes(key)) {
        writeFields({ [`${name}.${key}`]: figure.held });
      }
    }
  }, [fitting, name, writeFields]);

  return {
    dimensionFields,
    setShape: shape => {
      const changes = Object.entries(getShapeChanges(fitting, shape, getValue('data')));
      writeFields(Object.fromEntries(changes.map(([key, value]) => [`${name}.${key}`, value])));
    },
    setLength: inches => writeFields({ [`${name}.lengthIn`]: inches }),
    focusNextField: currentKey => {
      const nextField =
        dimensionFields[dimensionFields.findIndex(({ key }) => key === currentKey) + 1];
      if (nextField) {
        focus.request(`${name}.${nextField.key}`);
      } else {
        Keyboard.dismiss();
      }
    },
  };
}
