import { AlsoInRow } from "@/components/search/AlsoInRow";
import { Card } from "@/components/ui/Card";
import { useCounterparts } from "@/hooks/useCounterparts";
import type { Person } from "@/types/entities";

import { DetailRow } from "./DetailRow";
import { EmailRow } from "./EmailRow";
import { NotesRow } from "./NotesRow";
import { PhoneRow } from "./PhoneRow";

export function DetailsCard({ person }: { person: Person }) {
  const { phone, email, address, notes } = person;
  const counterparts = useCounterparts(person);
  const rows = [
    phone !== undefined && <PhoneRow key="phone" phone={phone} />,
    email !== undefined && <EmailRow key="email" email={email} />,
    ...counterparts.map((counterpart) => (
      <AlsoInRow key={counterpart.id} counterpart={counterpart} />
    )),
    address !== undefined && <DetailRow key="address" label="Address" value={address} />,
    notes !== undefined && <NotesRow key="notes" notes={notes} />,
  ];
  return rows.some(Boolean) ? <Card>{rows}</Card> : null;
}
