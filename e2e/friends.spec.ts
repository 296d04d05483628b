import { isolateText } from "@/lib/bidi";

import { expect, test } from "./support/fixtures";
import { createFriend, sendFriendRequest } from "./support/friends";

test("acceptance 12: a friend is added by code, and cheered once a day", async ({
  api,
  app,
}) => {
  const ada = await api.createAccount({ display_name: "Ada" });
  const ben = await api.createAccount({ display_name: "Ben" });
  const device = { platform: "ios", token: ben.user.id };
  await api.sendRequest("PUT /v1/device-token", ben, device);

  await app.launch(ben, "/friends");
  await app.getButton("friends.addFriend").click();
  await app
    .getControl("textbox", "friends.add.label")
    .fill(ada.user.friend_code.toLowerCase());
  await app.getButton("friends.add.send").click();
  await expect(app.getText("friends.add.sentTitle")).toBeVisible();

  await app.launch(ada, "/friends");
  await app.page.getByRole("button", { name: "Accept, Ben" }).click();
  await app.getButton("friends.cheer.sendLabel", { name: "Ben" }).click();
  await expect(app.getButton("friends.cheer.sentLabel", { name: "Ben" })).toBeDisabled();

  await expect(async () => {
    await api.runJobs();
    expect(await api.sendRequest("GET /dev/pushes")).toContainEqual(
      expect.objectContaining({
        device_token: device.token,
        title: `${isolateText("Ada")} is cheering you on!`,
      }),
    );
  }).toPass();

  await app.launch(ben, "/friends");
  await expect(app.getButton("friends.cheer.sendLabel", { name: "Ada" })).toBeEnabled();
  await expect(
    app.getText("friends.cheer.received", { name: isolateText("Ada") }),
  ).toBeVisible();
});

test("a friend request appears without a refresh", async ({ api, app, page }) => {
  const ada = await api.createAccount();
  const ben = await api.createAccount();
  const subscription = new Promise((resolve) =>
    page.on("websocket", (socket) => socket.once("framereceived", resolve)),
  );
  await app.launch(ada, "/friends");
  await app.getText("friends.empty.title").waitFor();
  await subscription;

  await sendFriendRequest(api, ben, ada);

  await expect(app.getText("friends.requests.description")).toBeVisible();
});

test("an invitation link fills in the code, and one tap sends the request", async ({
  api,
  app,
}) => {
  const ada = await api.createAccount();
  const ben = await api.createAccount();

  await app.launch(ben, `/invite/${ada.user.friend_code}`);
  await app.getButton("friends.add.send").click();

  await expect(app.getText("friends.add.sentTitle")).toBeVisible();
  expect((await api.sendRequest("GET /v1/friends", ada)).incoming_requests).toHaveLength(
    1,
  );
});

test("a friend can be reported, blocked and unblocked", async ({ api, app, page }) => {
  const ada = await api.createAccount();
  await createFriend(api, ada, "Ben");
  await app.launch(ada, "/friends");

  await page.getByRole("button", { name: /^Ben,/ }).click();
  await app.getButton("reports.action").click();
  await app.getControl("radio", "reports.reasons.unwanted_contact").click();
  await app.getButton("reports.send").click();
  await expect(app.getText("reports.userReported")).toBeVisible();

  await app.getButton("friends.block.action").click();
  await app.getText("friends.block.message").waitFor();
  await app.getButton("friends.block.action").click();
  await expect(app.getText("friends.empty.title")).toBeVisible();

  await app.getButton("friends.block.listTitle").click();
  await page.getByRole("button", { name: "Unblock, Ben" }).click();
  await expect(app.getText("friends.block.emptyTitle")).toBeVisible();
});
