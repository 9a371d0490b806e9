import { buildGroup } from "@test/factories";
import { analyzeCliques, joinIds, parseCliques } from "@test/insights";

/** Returns each suggestion as its name and its members' ids. */
async function listSuggestions(cliqueText, detailsById?, groups?) {
  const { suggestedGroups } = await analyzeCliques(parseCliques(cliqueText), detailsById, groups);
  return suggestedGroups.map(({ name, members }) => [name, joinIds(members)]);
}

function assignDetails(ids, details) {
  return Object.fromEntries([...ids].map((id) => [id, details]));
}

describe("a workplace", () => {
  test("joins its spellings under the most common one, without any connection", async () => {
    const detailsById = {
      ...assignDetails("ab", { workplace: "Acme Ltd" }),
      c: { workplace: "Acme" },
      d: { workplace: "ACME Inc." },
    };

    expect(await listSuggestions("a b c d e", detailsById)).toEqual([["Acme Ltd", "abcd"]]);
  });

  test("needs three people", async () => {
    expect(await listSuggestions("a b", assignDetails("ab", { workplace: "Acme" }))).toEqual([]);
  });

  test("is truncated to the length of a group's name", async () => {
    const detailsById = assignDetails("abc", { workplace: "W".repeat(200) });

    expect(await listSuggestions("a b c", detailsById)).toEqual([[`${"W".repeat(39)}…`, "abc"]]);
  });

  test("replaces a community of mostly the same people", async () => {
    const detailsById = assignDetails("abc", { workplace: "Acme" });

    expect(await listSuggestions("abcd", detailsById)).toEqual([["Acme", "abc"]]);
  });

  test("does not replace the smaller communities within it", async () => {
    const detailsById = assignDetails("abcxyz", { workplace: "Acme" });

    expect(await listSuggestions("abc xyz", detailsById)).toEqual([
      ["Acme", "abcxyz"],
      ["Around a", "abc"],
      ["Around x", "xyz"],
    ]);
  });
});

test("an address is shared whatever its case, punctuation and line breaks", async () => {
  const detailsById = {
    a: { address: "31 Park Road,\nLeeds" },
    b: { address: "31 park road, LEEDS." },
    c: { address: "3 Park Road\nLeeds" },
  };

  expect(await listSuggestions("a b c", detailsById)).toEqual([["a's household", "ab"]]);
});

test("a town without a house number or postcode is no household", async () => {
  const detailsById = { a: { address: "London" }, b: { address: "London" } };

  expect(await listSuggestions("a b", detailsById)).toEqual([]);
});

describe("communities", () => {
  test("are sorted by size, and named after their best-connected member", async () => {
    expect(await listSuggestions("abc wxyz cz", { c: { name: "Cleo Diaz" } })).toEqual([
      ["Around z", "zwxy"],
      ["Around Cleo", "cab"],
    ]);
  });

  test("are named so that people can be told apart", async () => {
    const detailsById = {
      a: { name: "Anna Moss" },
      k: { name: "Anna Reed" },
      x: { name: "Aunt Jo" },
    };

    const suggestions = await listSuggestions("ab ac kl km xy xz", detailsById);

    expect(suggestions.map(([name]) => name)).toEqual([
      "Around Anna M.",
      "Around Anna R.",
      "Around Aunt Jo",
    ]);
  });

  test("omit the person with isMe", async () => {
    expect(await listSuggestions("mabc mxyz", { m: { isMe: true } })).toEqual([
      ["Around a", "abc"],
      ["Around x", "xyz"],
    ]);
  });
});

describe("an existing group", () => {
  test("is not suggested again under another name", async () => {
    const detailsById = assignDetails("abc", { workplace: "Acme", groupIds: ["work"] });

    expect(await listSuggestions("abc", detailsById, [buildGroup("Work")])).toEqual([]);
  });

  test("is not suggested again under another spelling", async () => {
    const detailsById = assignDetails("abc", { workplace: "ACME Ltd" });

    expect(await listSuggestions("a b c", detailsById, [buildGroup("Acme")])).toEqual([]);
  });
});
