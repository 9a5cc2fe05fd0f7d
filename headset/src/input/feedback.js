const NOTES_HZ = {press: [392], success: [523.25, 783.99]};
const NOTE_INTERVAL_SEC = 0.09;
const NOTE_DURATION_SEC = 0.5;
const NOTE_GAIN = 0.12;
const PULSE_INTENSITY = 0.4;
const PULSE_DURATION_MS = 40;

/** Confirms a press or a success with a chime, which a bare hand needs, and a controller's pulse. */
export const createFeedback = () => {
  let audio = null;

  const playNote = (frequency, index) => {
    const startSec = audio.currentTime + index * NOTE_INTERVAL_SEC;
    const endSec = startSec + NOTE_DURATION_SEC;
    const oscillator = new OscillatorNode(audio, {frequency});
    const envelope = new GainNode(audio, {gain: 0});
    envelope.gain.setValueAtTime(NOTE_GAIN, startSec);
    envelope.gain.exponentialRampToValueAtTime(0.001, endSec);
    oscillator.connect(envelope).connect(audio.destination);
    oscillator.start(startSec);
    oscillator.stop(endSec);
  };

  return {
    /** Browsers allow sound only if this is called during a user gesture. */
    enableSound: () => {
      audio ??= new AudioContext();
    },
    /** `kind` is press or success. */
    playFeedback: (kind, hand) => {
      NOTES_HZ[kind].forEach(playNote);
      const actuator = hand.slot?.source.gamepad?.hapticActuators?.[0];
      actuator?.pulse(PULSE_INTENSITY, PULSE_DURATION_MS);
    },
  };
};
