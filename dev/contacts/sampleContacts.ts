import type { DeviceContact } from "@/types/contacts";
import { createSeededRandom } from "@/utils/random";

import { getPortraitUri } from "../samples/portraitAssets";
import { generatePersonDetails, pickRandom } from "../samples/randomDetails";

export interface SampleContact extends Omit<DeviceContact, "id"> {
  imageUri?: string;
}

const ORDINARY_CONTACTS: SampleContact[] = [
  {
    name: "Maya Ortiz",
    jobTitle: "Product designer",
    company: "Brightline",
    phone: "555 0142",
    email: "maya@brightline.example",
    relations: [{ label: "manager", name: "Ada Okafor" }],
    address: "12 Elm Row\nLeeds",
    imageUri: getPortraitUri("maya"),
  },
  {
    name: "Ada Okafor",
    jobTitle: "Head of design",
    company: "Brightline",
    imageUri: getPortraitUri("amara"),
  },
  {
    name: "Alex Chen",
    groupNames: ["Climbing"],
    relations: [{ label: "spouse", name: "Freya Lindqvist" }],
    phone: "555 0188",
  },
  {
    name: "Carla Díaz",
    jobTitle: "Buyer",
    email: "carla@northwind.example",
    company: "Northwind",
    imageUri: getPortraitUri("helena"),
  },
  // The name and phone of a person in Work, where this contact is a possible duplicate.
  { name: "Ben Okafor", email: "ben.okafor@acme.example", company: "Acme", phone: "555-0123" },
  {
    name: "Dev Patel",
    groupNames: ["Climbing"],
    relations: [{ label: "sister", name: "Anjali" }],
    phone: "555 0107",
    imageUri: getPortraitUri("ravi"),
  },
  { name: "Émile Laurent", company: "City Library", phone: "555 0112" },
  {
    name: "Freya Lindqvist",
    groupNames: ["Climbing", "Book club"],
    phone: "555 0119",
    imageUri: getPortraitUri("jess"),
  },
  {
    name: "George Whitaker",
    groupNames: ["Book club"],
    email: "george@mail.example",
    phone: "555 0121",
    address: "90 Kingsway\nManchester",
  },
  { name: "Hana Sato", company: "Maple Studio", imageUri: getPortraitUri("yuna") },
  {
    name: "Isaac Boateng",
    groupNames: ["Book club"],
    relations: [{ label: "cousin", name: "Thandi Dlamini" }],
    phone: "555 0126",
    imageUri: getPortraitUri("sam"),
  },
  { name: "José Núñez", company: "Harbour Bank", phone: "555 0129" },
  { name: "Katya Ivanova", phone: "+44 7700 900461" },
  { name: "Liam O'Brien", phone: "555 0134", imageUri: getPortraitUri("finn") },
  { name: "Miriam Cohen", company: "Riverside Hospital", phone: "555 0136" },
  { name: "Nadia Farouk", company: "Acme", phone: "555 0139" },
  { name: "Oscar Hughes", phone: "555 0144", imageUri: getPortraitUri("leo") },
  { name: "Paula Schmidt", phone: "555 0149", address: "5 Linden Close\nCardiff" },
  { name: "Rhys Morgan", company: "Morgan Plumbing", phone: "555 0151" },
  { name: "Søren Eriksen", phone: "555 0153", imageUri: getPortraitUri("david") },
  { name: "Thandi Dlamini", company: "Northwind", phone: "555 0158" },
  { name: "Victor Almeida", company: "Northwind Ltd", phone: "555 0161" },
  { name: "Wei Zhang", company: "Kestrel Press", phone: "555 0166" },
  { name: "Zoë Bailey", phone: "555 0169" },
];

const RELATIVES_WITH_ONE_PHONE: SampleContact[] = [
  { name: "Aoife Quinn", relations: [{ label: "spouse", name: "Ciarán Quinn" }] },
  { name: "Ciarán Quinn" },
  { name: "Maeve Quinn", relations: [{ label: "mother", name: "Aoife Quinn" }] },
  { name: "Niall Quinn", relations: [{ label: "mother", name: "Aoife Quinn" }] },
  { name: "Orla Quinn", relations: [{ label: "brother", name: "Ciarán Quinn" }] },
].map((contact) => ({ ...contact, phone: "555 0175", groupNames: ["Family"] }));

const UNUSUAL_CONTACTS: SampleContact[] = [
  { name: "Henderson" },
  { phone: "555 0199" },
  { company: "Corner Dental Practice" },
  {},
  { name: "김민지", phone: "555 0177" },
  { name: "ليلى الهاشمي", phone: "555 0178" },
  { name: "🍕 Pizza Luca", phone: "555 0179" },
  { name: "Conference Line", phone: "+44 20 7946 0958,,,8812345678#,,,904417# ext. 12" },
  { name: "Una Blake", phone: "555 0181", imageUri: "data:image/jpeg;base64,AAAA" },
];

export const SAMPLE_CONTACTS: SampleContact[] = [
  ...ORDINARY_CONTACTS,
  ...RELATIVES_WITH_ONE_PHONE,
  ...UNUSUAL_CONTACTS,
];

export function generateContacts(contactCount: number): SampleContact[] {
  const getRandom = createSeededRandom(contactCount);
  return Array.from({ length: contactCount }, () => {
    const { workplace, ...details } = generatePersonDetails(getRandom);
    const { imageUri } = pickRandom(ORDINARY_CONTACTS, getRandom);
    return { ...details, company: workplace, imageUri };
  });
}
