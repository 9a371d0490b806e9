import { Card } from "@/components/ui/Card";
import type { PersonDetails } from "@/types/entities";

import { DetailRow } from "./DetailRow";
import { NotesRow } from "./NotesRow";
import { PhoneRow } from "./PhoneRow";

export function DetailsCard({ person: { phone, address, notes } }: { person: PersonDetails }) {
  if (phone === undefined && address === undefined && notes === undefined) return null;
  return (
    <Card>
      {phone !== undefined && <PhoneRow phone={phone} />}
      {address !== undefined && <DetailRow label="Address" value={address} />}
      {notes !== undefined && <NotesRow notes={notes} />}
    </Card>
  );
}
