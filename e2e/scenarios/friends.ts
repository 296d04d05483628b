import { createFriend, sendFriendRequest } from "../support/friends";
import type { Scenarios } from "../support/scenarios";

const LONG_NAME = "Flinkes Eichhörnchen 42";

export const scenarios: Scenarios = {
  async list({ api, app, capture }) {
    const account = await api.createAccount();
    const cheeringFriend = await createFriend(api, account, "MapLover");
    await api.completeDailyLesson(cheeringFriend, { daysAgo: 1 });
    await api.completeDailyLesson(cheeringFriend);
    await api.sendRequest(`POST /v1/friends/${account.user.id}/cheers`, cheeringFriend);
    const cheeredFriend = await createFriend(api, account, "ינשוף חכם");
    await api.completeDailyLesson(cheeredFriend, { wrongCount: 1 });
    await api.sendRequest(`POST /v1/friends/${cheeredFriend.user.id}/cheers`, account);
    await createFriend(api, account, LONG_NAME);
    await sendFriendRequest(
      api,
      await api.createAccount({ display_name: "TeaTime" }),
      account,
    );
    await sendFriendRequest(
      api,
      account,
      await api.createAccount({ display_name: "NightOwl" }),
    );

    await app.launch(account);
    await app.getButton("friends.cheer.dismiss").waitFor();
    await capture("home-cheer");
    await app.getButton("reminders.prompt.dismiss").scrollIntoViewIfNeeded();
    await capture("home-permission-offer");

    await app.openPath("/friends");
    await app.getText("friends.list.title").waitFor();
    await capture("friends-list");
    await app.getText("friends.list.hint").scrollIntoViewIfNeeded();
    await app
      .getButton("friends.cheer.sendLabel", { name: "MapLover" })
      .scrollIntoViewIfNeeded();
    await capture("friends-list-middle");
    await app.getButton("friends.code.share").scrollIntoViewIfNeeded();
    await capture("friends-list-end");

    await app.setOnline(false);
    await app.getText("friends.offlineNotice").scrollIntoViewIfNeeded();
    await capture("friends-offline-list");
    await app.openPath("/friends");
    await app.getText("friends.offline").waitFor();
    await capture("friends-offline");
  },

  async adding({ api, app, capture }) {
    const other = await api.createAccount({ display_name: "MapLover" });
    await app.launch(await api.createAccount(), "/friends");
    await app.getText("friends.empty.title").waitFor();
    await capture("friends-empty");

    await app.getButton("friends.addFriend").click();
    await capture("friends-add");
    await app.getControl("textbox", "friends.add.label").fill("2222 2222");
    await app.getButton("friends.add.send").click();
    await app.getText("errors.friend_code_not_found").waitFor();
    await capture("friends-add-error");

    await app.openPath(`/invite/${other.user.friend_code}`);
    await app.getText("friends.add.invited").waitFor();
    await capture("friends-invitation");
    await app.getButton("friends.add.send").click();
    await app.getText("friends.add.sentTitle").waitFor();
    await capture("friends-request-sent");
  },

  async "reporting and blocking"({ api, app, capture }) {
    const account = await api.createAccount();
    await createFriend(api, account, LONG_NAME);
    await app.launch(account, "/friends");
    await app.page.getByText(LONG_NAME).click();
    await capture("friends-actions");

    await app.getButton("friends.remove.action").click();
    await capture("friends-remove");
    await app.getButton("common.cancel").click();
    await app.getButton("reports.action").click();
    await app.getControl("radio", "reports.reasons.offensive_name").click();
    await capture("friends-report");
    await app.getButton("reports.send").click();
    await app.getText("reports.userReported").waitFor();
    await capture("friends-reported");

    await app.getButton("friends.block.action").click();
    await capture("friends-block");
    await app.getButton("friends.block.action").click();
    await app.getText("friends.empty.title").waitFor();
    await app.getButton("friends.block.listTitle").click();
    await app.getText("friends.block.unblock").waitFor();
    await capture("blocked-people");
    await app.getText("friends.block.unblock").click();
    await app.getText("friends.block.emptyTitle").waitFor();
    await capture("blocked-people-empty");
  },

  async "invitation page"({ api, app, capture }) {
    const { user } = await api.createAccount();
    await app.page.goto(`${api.url}/invite/${user.friend_code}?lang=${user.language}`);
    await capture("page-invitation");

    await app.page.goto(`${api.url}/invite/K7?lang=${user.language}`);
    await capture("page-invitation-incomplete");
  },

  async "no data"({ api, app, capture }) {
    await app.stallResponse("/v1/friends");
    await app.launch(await api.createAccount(), "/friends");
    await app.getControl("progressbar", "common.loading").waitFor();
    await capture("friends-loading");

    await app.stubResponse("/v1/friends", { code: "internal_error" }, 500);
    await app.openPath("/friends");
    await app.getText("common.errorTitle").waitFor();
    await capture("friends-error");
  },
};
