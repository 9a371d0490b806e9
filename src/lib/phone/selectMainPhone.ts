interface LabelledPhone {
  label: string;
  isPreferred?: boolean;
}

const MOBILE_LABEL = /mobil|m[oó]vil|cell|iphone|handy|portable/i;

function isFaxLabel(label: string): boolean {
  return /fax/i.test(label);
}

/** Returns the preferred phone, else the first mobile, else the first. It never returns a fax. */
export function selectMainPhone<Phone extends LabelledPhone>(phones: Phone[]): Phone | undefined {
  const voicePhones = phones.filter(({ label }) => !isFaxLabel(label));
  return (
    voicePhones.find(({ isPreferred }) => isPreferred) ??
    voicePhones.find(({ label }) => MOBILE_LABEL.test(label)) ??
    voicePhones.at(0)
  );
}
