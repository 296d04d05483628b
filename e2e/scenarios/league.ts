import { buildLeague, buildMembers } from "../../tests/support/league-fixtures";
import type { Scenarios } from "../support/scenarios";

const RESULTS = [
  { week_start: "2027-02-15", rank: 3, rank_zone: "promotion", new_tier: 3 },
  { week_start: "2027-02-22", rank: 12, rank_zone: "safe", new_tier: 5 },
  { week_start: "2027-03-01", rank: 28, rank_zone: "demotion", new_tier: 4 },
] as const;

async function showLeague(app, fields) {
  await app.stubResponse("/v1/league", buildLeague(fields));
  await app.openTab("home");
  await app.openTab("league");
}

export const scenarios: Scenarios = {
  async group({ api, app, capture }) {
    const account = await api.signInAs("free");
    await app.stubResponse(
      "/v1/league",
      buildLeague({ members: buildMembers(account.user.id) }),
    );
    await app.launch(account, "/league");
    await app.getText("league.you").waitFor();
    await capture("league");

    await app.getText("league.zones.demotion").scrollIntoViewIfNeeded();
    await capture("league-demotion-zone");

    await app.getControl("radio", "league.scopes.friends").click();
    await app.getText("league.you").waitFor();
    await capture("league-friends");

    await app.setOnline(false);
    await app.getText("league.offlineNotice").waitFor();
    await capture("league-offline");
  },

  async prompts({ api, app, capture }) {
    const account = await api.createAccount();
    await app.launch(account, "/league");
    await app.getText("league.unplacedTitle").waitFor();
    await capture("league-unplaced");

    await showLeague(app, { is_enabled: false, tier: 5 });
    await app.getText("league.leftTitle").waitFor();
    await capture("league-left");

    await showLeague(app, {
      members: buildMembers(account.user.id, { size: 2, userRank: 2 }),
    });
    await app.getText("league.groupFilling").waitFor();
    await capture("league-small-group");

    await app.getControl("radio", "league.scopes.friends").click();
    await app.getText("league.noFriendsTitle").waitFor();
    await capture("league-no-friends");

    await app.getControl("radio", "league.scopes.everyone").click();
    for (const result of RESULTS) {
      await showLeague(app, { tier: result.new_tier, last_result: result });
      await app.getText(`league.resultTitles.${result.rank_zone}`).waitFor();
      await capture(`league-result-${result.rank_zone}`);
      await app.getButton("common.continue").click();
    }
  },

  async "no data"({ api, app, capture }) {
    await app.stallResponse("/v1/league");
    await app.launch(await api.createAccount(), "/league");
    await app.getControl("progressbar", "common.loading").waitFor();
    await capture("league-loading");

    await app.setOnline(false);
    await app.openPath("/league");
    await app.getText("league.offlineMessage").waitFor();
    await capture("league-unavailable");
  },
};
