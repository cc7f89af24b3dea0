import type { FittingView } from './FittingView';
import type { Vector } from './geometry';

/** Negates the `coordinate` of every point and direction in `view`. Its text is unchanged. */
export function mirrorView(view: FittingView, coordinate: keyof Vector): FittingView {
  const { airflow, angle } = view;
  const mirrorVector = (vector: Vector): Vector => ({
    ...vector,
    [coordinate]: -vector[coordinate],
  });
  const mirrorLine = (points: Vector[]): Vector[] => points.map(mirrorVector);

  return {
    title: view.title,
    outline: mirrorLine(view.outline),
    seams: view.seams?.map(mirrorLine),
    centrelines: view.centrelines.map(mirrorLine),
    airflow: airflow && {
      position: mirrorVector(airflow.position),
      direction: mirrorVector(airflow.direction),
    },
    dimensions: view.dimensions.map(dimension => ({
      ...dimension,
      start: mirrorVector(dimension.start),
      end: mirrorVector(dimension.end),
      side: mirrorVector(dimension.side),
    })),
    // An angle always sweeps clockwise, so its two ends change places.
    angle: angle && {
      ...angle,
      startDeg: (coordinate === 'x' ? 180 : 0) - angle.startDeg - angle.sweepDeg,
      startRadius: angle.endRadius,
      endRadius: angle.startRadius,
    },
    leaderNotes: view.leaderNotes?.map(note => ({
      ...note,
      target: mirrorVector(note.target),
      side: mirrorVector(note.side),
    })),
  };
}
