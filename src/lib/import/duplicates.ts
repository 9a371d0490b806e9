export { getNameKey } from "./samePerson";
