import type { ColumnTarget } from "./targets";

/**
 * The headings of exports and typed sheets in English, German, French and Spanish, separated by
 * commas. Within a target an earlier heading takes priority, so a mobile comes before a landline.
 */
export const HEADINGS_BY_TARGET: Partial<Record<ColumnTarget, string>> = {
  name: `full name, name, names, display name, employee name, staff name, member name, student name,
    pupil name, player name, participant name, attendee name, volunteer name, customer name,
    client name, vollständiger name, nom complet, nom, nombre completo, nombre y apellidos, nombre,
    contact name, your name, guest name, person, employee, student, pupil, player, member,
    participant, guest, attendee, who, mitarbeiter, employé, empleado, contact`,
  firstName: `first name, first names, given name, given names, forename, forenames, first, vorname,
    prénom, nombre de pila`,
  middleName: `middle name, middle names, additional name, weitere vornamen, deuxième prénom,
    segundo nombre`,
  lastName: `last name, family name, surname, last, second name, nachname, familienname,
    nom de famille, apellidos, apellido`,
  nickname: "nickname, spitzname, surnom, apodo",
  jobTitle: `job title, position, organization title, job, occupation, profession, beruf, fonction,
    poste, puesto, cargo, title`,
  workplace: `workplace, company, company name, employer, works at, organisation, organisation name,
    organization, organization name, firma, unternehmen, arbeitgeber, société, entreprise, empresa,
    organización, compañía, team, department, dept, abteilung, service, departamento`,
  phone: `mobile, mobile phone, mobile number, mobile no, mobile phone number, cell, cell phone,
    cell number, cell phone number, mobil, handy, mobiltelefon, rufnummer mobil, portable,
    téléphone portable, téléphone mobile, tél mobile, móvil, teléfono móvil, celular, phone,
    phone number, phone no, phone value, telephone, telephone number, telephone no, tel, tel no,
    contact number, contact phone, primary phone, telefon, telefonnummer, rufnummer, teléfono,
    home phone, telefon privat, téléphone domicile, teléfono particular, work phone, business phone,
    telefon geschäftlich, téléphone bureau, teléfono del trabajo, other phone`,
  email: `email, email address, email value, contact email, personal email, home email, work email,
    mail, email adresse, courriel, adresse email, adresse de messagerie, correo, correo electrónico,
    dirección de correo electrónico`,
  address: `address, address line, address formatted, street address, street, apt, apt suite,
    apartment, extended address, po box, adresse, anschrift, straße, hausnummer, rue, dirección,
    calle`,
  city: "city, town, town city, city town, ort, stadt, wohnort, ville, ciudad, localidad",
  region: "county, state, province, state province, region, bundesland, provincia",
  postcode: `postcode, postal code, zip, zip code, zip postal code, plz, postleitzahl, code postal,
    código postal`,
  country: "country, country region, land, pays, país",
  notes: `notes, note, comments, comment, notizen, bemerkungen, remarques, commentaires, notas,
    comentarios`,
  group: `group, groups, group name, group membership, labels, tags, category, categories, squad,
    class, club, household, gruppe, kategorien, groupe, grupo, categorías`,
  groupColor: "group colour, group color",
  me: "me",
  id: "id, person id, employee id, employee number, staff id, member id",
  manager: `manager, line manager, manager name, manager's name, manager id, reports to, supervisor,
    supervisor id, boss, vorgesetzter, responsable, jefe`,
  parent: `parent, parents, parent name, parent id, mother, mother's name, mother id, father,
    father's name, father id, eltern, mutter, vater, mère, père, madre, padre`,
  partner: `partner, partner name, partner id, spouse, spouse name, spouse id, husband, wife,
    married to, ehepartner, conjoint, cónyuge, pareja`,
  knows: `knows, connected to, connected with, linked to, related to, friends with, kennt, connaît,
    conoce a`,
  relation: "relation value, children, siblings, assistant's name, referred by",
  from: "from, from name, source, person 1, person a, name 1, von, de",
  to: "to, to name, target, person 2, person b, name 2, zu, à",
  fromId: "from id, source id",
  toId: "to id, target id",
  type: "relationship, relationship type, type, beziehung, typ, relation, relación, tipo",
  typeColor: "type colour, type color",
  strength: "strength",
  label: "label",
  role: "role, rolle, rol",
  leaveOut: "email type, email display name",
};

/** Google's "Phone 1 - Label" and "Phone 1 - Type", which describe the column after them. */
export const LABEL_COLUMN_HEADING = /\d - (label|type)$/i;

/** Words that say whose address a column belongs to, as in "Home City" and "Straße privat". */
export const HOME_ADDRESS_WORD = /home|mailing|privat|domicile|particular|^address(?=.)/;
export const OTHER_ADDRESS_WORD = /work|business|office|other|geschaftlich|bureau|(del)?trabajo/;

/** Headings that are also usual values, such as the type "Person" or the class "First". */
export const AMBIGUOUS_HEADING =
  /^(person|employe|empleado|mitarbeiter|student|pupil|player|member|participant|guest|attendee|who|contact|first|last|label|partner|spouse|husband|wife|parent|mother|father|manager|supervisor|club|de$|a$)(?!.*name)/;
