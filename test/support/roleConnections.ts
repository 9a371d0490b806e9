import { buildConnection } from "./factories";

const ROLES_BY_SYMBOL = {
  ">": "parent",
  "~": "sibling",
  "=": "partner",
  "/": "formerPartner",
  "^": "manager",
  "-": undefined,
};

/**
 * Parses statements such as "mum,dad>me,sis mum=dad". The symbols: > parent of, ~ sibling,
 * = partner, / former partner, ^ manager of, - no role.
 */
export function parseRoles(statements) {
  return statements
    .trim()
    .split(/\s+/)
    .flatMap((statement) => {
      const [aIds, symbol, bIds] = statement.split(/([>~=/^-])/);
      const role = ROLES_BY_SYMBOL[symbol];
      const isDirected = role === "parent" || role === "manager";
      return aIds
        .split(",")
        .flatMap((aId) =>
          bIds
            .split(",")
            .map((bId) =>
              buildConnection(aId, bId, { role, fromPersonId: isDirected ? aId : undefined }),
            ),
        );
    });
}
