const AZERTY = Object.fromEntries(
  [...'1234567890AQZWM:'].map((key, index) => [key, `&é"'(-è_çàQAWZ?M`[index]]),
);

/** What a reader set for a US keyboard types on a French one. */
export const onAzerty = (code) => [...code].map((key) => AZERTY[key] ?? key).join('');
