import { getLinkPath, waitForMail } from "../support/accounts";
import type { Scenarios } from "../support/scenarios";

export const scenarios: Scenarios = {
  async "help and legal pages"({ api, app, capture }) {
    const { user } = await api.createAccount();
    for (const pageName of ["help", "privacy", "terms"]) {
      await app.page.goto(`${api.url}/${pageName}?lang=${user.language}`);
      await capture(`page-${pageName}`);
    }
  },

  async "confirmation mail"({ api, app, capture }) {
    const { user } = await api.createAccount();
    const mail = await waitForMail(api, user.email);
    await app.page.setContent(mail.html_body);
    await capture("mail-confirmation");

    await app.page.goto(api.url + getLinkPath(mail));
    await capture("page-sign-in-link");
  },

  async deletion({ api, app: { page }, capture }) {
    const { user } = await api.createAccount();
    await waitForMail(api, user.email);
    await page.goto(`${api.url}/delete-account?lang=${user.language}`);
    await capture("page-deletion-request");

    await page.getByRole("textbox").fill(user.email);
    await page.getByRole("button").click();
    await page.getByRole("textbox").waitFor({ state: "detached" });
    await capture("page-deletion-sent");

    const mail = await waitForMail(api, user.email, 2);
    await page.setContent(mail.html_body);
    await capture("mail-deletion");

    await page.goto(api.url + getLinkPath(mail));
    await capture("page-deletion-confirmation");
  },
};
