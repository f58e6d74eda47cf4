import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PART_SHADOW, type RunnerPalette } from '@/theme/coverPalettes';

import { getPartPaths, RUNNER_GATE_PATH, RUNNER_GRID_PATH } from './runnerShapes';

const WHOLE_VIEW_BOX = '-60 -60 120 120';
const CROPPED_VIEW_BOX = '-56 -58 92 92';

interface RunnerDrawingProps {
  /** Decides the shapes of the parts. */
  seed: string;
  palette: RunnerPalette;
  size: number;
  /** Shows a corner of the runner, which runs off the edges. */
  isCropped?: boolean;
}

export function RunnerDrawing({
  seed,
  palette,
  size,
  isCropped,
}: RunnerDrawingProps): ReactElement {
  const partPaths = getPartPaths(seed);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={isCropped ? CROPPED_VIEW_BOX : WHOLE_VIEW_BOX}
    >
      <G transform="rotate(13)">
        <G fill="none" stroke={palette.frame}>
          <Rect x={-48} y={-48} width={96} height={96} rx={8} strokeWidth={3} />
          <Path d={RUNNER_GRID_PATH} strokeWidth={1.8} />
          <Path d={RUNNER_GATE_PATH} strokeWidth={1.1} />
        </G>
        <Path d={partPaths.join('')} fill={PART_SHADOW} transform="translate(0.9 1.3)" />
        {partPaths.map((path, colorIndex) => (
          <Path key={colorIndex} d={path} fill={palette.parts[colorIndex]} />
        ))}
      </G>
    </Svg>
  );
}
