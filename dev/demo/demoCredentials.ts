/** Priya's PIN in the demo family. Sam has none. */
export const DEMO_PIN = '2468';
