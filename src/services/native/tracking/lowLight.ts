/** Low light starts below `enter` and ends above `exit`, in the tracker's own unit. */
export interface LightThresholds {
  enter: number;
  exit: number;
}

/** `ARLightEstimate.ambientIntensity`, where 1000 is neutral lighting. */
export const ARKIT_LIGHT_THRESHOLDS: LightThresholds = { enter: 300, exit: 400 };

/** `LightEstimate.getPixelIntensity()`, from 0 (black) to 1 (white) in gamma space. */
export const ARCORE_LIGHT_THRESHOLDS: LightThresholds = { enter: 0.15, exit: 0.2 };

/** Returns a function that classifies each estimate; a missing one keeps the previous result. */
export function createLowLightDetector({
  enter,
  exit,
}: LightThresholds): (ambientIntensity: number | undefined) => boolean {
  let isLowLight = false;
  return ambientIntensity => {
    if (ambientIntensity !== undefined) {
      isLowLight = ambientIntensity < (isLowLight ? exit : enter);
    }
    return isLowLight;
  };
}
