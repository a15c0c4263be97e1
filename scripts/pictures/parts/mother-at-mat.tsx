import type { ReactElement } from 'react';

import type { LimbPose } from './figure';
import { Mat } from './objects';
import { Adult } from './people';

/** A worried mother behind an empty mat that is centred on (100, 156). */
export function MotherAtMat({ leftArm }: { leftArm: LimbPose }): ReactElement {
  return (
    <>
      <Adult
        role="mother"
        expression="sad"
        x={112}
        y={76}
        scale={1.05}
        headTilt={-10}
        leftArm={leftArm}
        rightArm={[
          [34, 36],
          [8, 46],
        ]}
      />
      <Mat x={100} y={156} scale={0.95} />
    </>
  );
}
