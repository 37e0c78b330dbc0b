const expandUuid = shortUuid => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

export const SERVICES = {
  heartRate: expandUuid('180d'),
  battery: expandUuid('180f'),
  speedCadence: expandUuid('1816'),
  cyclingPower: expandUuid('1818'),
  fitnessMachine: expandUuid('1826'),
};

export const CHARACTERISTICS = {
  batteryLevel: expandUuid('2a19'),
  heartRateMeasurement: expandUuid('2a37'),
  speedCadenceMeasurement: expandUuid('2a5b'),
  cyclingPowerMeasurement: expandUuid('2a63'),
  machineFeature: expandUuid('2acc'),
  indoorBikeData: expandUuid('2ad2'),
  supportedPowerRange: expandUuid('2ad8'),
  controlPoint: expandUuid('2ad9'),
  machineStatus: expandUuid('2ada'),
};
