import type { PersonDetails } from "@/types/entities";

export type GetRandom = () => number;

const GIVEN_NAMES =
  `Aaliyah Adam Agnès Ahmed Aiko Alba Alex Amara Amir André Anika Arjun Astrid Ayşe
  Beatriz Bilal Björn Callum Camille Carlos Chidi Chloé Clara Daniel Darius Deepa Diego Eilidh Elena
  Emeka Emil Erin Esther Farah Fatima Felix Freya Gabriel Giulia Hamza Hana Harriet Hiro Hugo Ibrahim
  Imogen Inês Isaac Ivan Jamal Jasmine Jiho João Jonas José Julia Kai Karim Katya Kofi Laila Lars
  Leila Liam Lucía Łukasz Malik Marta Mateo Mei Milan Miriam Nadia Naomi Niamh Nikhil Noah Noor Olga
  Oliver Oscar Paolo Rafael Ravi Renée Rhys Rosa Ruth Samir Sara Seán Simone Søren Tariq Thandi Theo
  Tomás Valentina Victor Wei Yara Yusuf Zainab Zoë`.split(/\s+/);

const SURNAMES =
  `Abbott Adeyemi Ahmed Almeida Álvarez Andersson Bailey Banerjee Barnes Bauer Bianchi
  Boateng Brennan Campbell Castillo Chaudhry Chen Choi Clarke Cohen Costa Davies Demir Dlamini Doyle
  Dubois Dvořák Edwards Eriksen Evans Farouk Fernández Fischer Fraser García Gill Gupta Haddad Hansen
  Hoang Hughes Hussain Ibrahim Ito Ivanova Jansen Jiménez Joshi Kamau Kaplan Khan Kim Kovács Kowalski
  Larsen Laurent Lindqvist Lopes MacLeod Mahmoud Marino Mensah Meyer Moreau Morgan Müller Murphy
  Nakamura Ndlovu Nguyen Novak Núñez O'Brien Okoro Osei Owen Papadakis Park Patel Pereira Petrov Quinn
  Rahman Reyes Rossi Santos Sato Schmidt Shah Singh Sørensen Sullivan Tanaka Taylor Torres Tran Varga
  Walker Wang Watanabe Weber Whitaker Wójcik Wright Yamamoto Yılmaz Young Zhang`.split(/\s+/);

const LOCALITIES = `Alder Ashgrove Beacon Birchwood Bridgewater Cedar Clearwater Eastgate Fairfield
  Foxglove Granite Harbour Highfield Juniper Kestrel Kingsway Lakeside Linden Maple Meadow Millbrook
  Northgate Oakfield Orchard Redwood Riverside Summit Westbrook Willow`.split(/\s+/);

const WORKPLACE_KINDS = ["Labs", "Bank", "School", "Hospital", "Studio", "Logistics", "Press"];
const GROUP_KINDS = ["Labs", "Choir", "Bank", "Runners", "School", "Club", "Studio"];
const STREET_KINDS = ["Road", "Lane", "Street", "Close"];
const CITIES = ["Leeds", "Bristol", "Glasgow", "Cardiff", "Manchester", "London", "York"];

const NOTES = [
  "Met at the spring conference. Keen to talk about hiring.",
  "Runs on Sunday mornings. Training for a half marathon.",
  "Vegetarian. Loves Thai food.",
  "Moving house in the autumn.",
  "Has two children and a very old spaniel.",
  "Speaks Portuguese and French.",
  "Borrowed my tent.",
  "Plays the cello. Ask about the next concert.",
  "Prefers a message to a call.",
  "Knows a good plumber.",
];

export function pickRandom<Item>(items: readonly Item[], getRandom: GetRandom): Item {
  return items[Math.floor(getRandom() * items.length)];
}

export function generateWorkplace(getRandom: GetRandom): string {
  return `${pickRandom(LOCALITIES, getRandom)} ${pickRandom(WORKPLACE_KINDS, getRandom)}`;
}

/** The names are distinct for indexes below 203, as the two lists have coprime lengths. */
export function getGroupName(index: number): string {
  return `${LOCALITIES[index % LOCALITIES.length]} ${GROUP_KINDS[index % GROUP_KINDS.length]}`;
}

/** Numbers from 555 0100 to 555 0199 are reserved for fiction in every area code. */
function generatePhone(getRandom: GetRandom): string {
  const areaCode = 200 + Math.floor(getRandom() * 800);
  return `+1 ${areaCode} 555 0${100 + Math.floor(getRandom() * 100)}`;
}

export function generateAddress(getRandom: GetRandom): string {
  const houseNumber = 1 + Math.floor(getRandom() * 120);
  const street = `${pickRandom(LOCALITIES, getRandom)} ${pickRandom(STREET_KINDS, getRandom)}`;
  return `${houseNumber} ${street}\n${pickRandom(CITIES, getRandom)}`;
}

export function generatePersonDetails(getRandom: GetRandom): PersonDetails {
  return {
    name: `${pickRandom(GIVEN_NAMES, getRandom)} ${pickRandom(SURNAMES, getRandom)}`,
    workplace: getRandom() < 0.4 ? generateWorkplace(getRandom) : undefined,
    phone: getRandom() < 0.75 ? generatePhone(getRandom) : undefined,
    address: getRandom() < 0.25 ? generateAddress(getRandom) : undefined,
    notes: getRandom() < 0.3 ? pickRandom(NOTES, getRandom) : undefined,
  };
}
