import { createLinkService } from "../linkService";

function openPage(search: string) {
  const replaceState = jest.fn();
  const listener = jest.fn();
  Object.assign(globalThis, {
    window: { location: { pathname: "/", search }, history: { replaceState } },
  });
  createLinkService().onLink(listener);
  return { listener, replaceState };
}

describe("the web link service", () => {
  it("delivers the page's query as a start link", () => {
    const { listener } = openPage("?session=wind-down");

    expect(listener.mock.calls).toEqual([["purrtide://start?session=wind-down"]]);
  });

  it("removes the query, so that a reload starts no session", () => {
    const { replaceState } = openPage("?session=wind-down");

    expect(replaceState).toHaveBeenCalledWith(null, "", "/");
  });

  it("ignores a query without a session", () => {
    expect(openPage("?utm_source=mail").listener).not.toHaveBeenCalled();
  });
});
