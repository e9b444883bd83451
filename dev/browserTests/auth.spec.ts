import { createTestDevice, createTestUser } from "../src/testing/fixtures";
import { fillFields, getButton, getText, openApp, submitSignIn } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

test("sign-in names the cause of each refusal and keeps the input", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await checkScreen(page, "sign-in");

  await submitSignIn(page, { email: "rosa@", password: "" });
  await expect(getText(page, "Enter an email address like name@example.com")).toBeVisible();
  await expect(getText(page, "Enter your password")).toBeVisible();

  await submitSignIn(page, { email: user.email, password: "wrong-password" });
  await expect(getText(page, "Wrong email or password")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(user.email);
  await checkScreen(page, "sign-in-error");

  await submitSignIn(page, { ...user, email: ` ${user.email.toUpperCase()} ` });
  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
});

test("registration refuses a short password and a registered email, and the session survives a restart", async ({
  page,
  backend,
}) => {
  const { email } = await createTestUser(backend);
  await page.goto("/");
  await getButton(page, /Create an account/).click();
  await fillFields(page, { Email: email, Password: "1234567" });
  await getButton(page, "Create account").click();
  await expect(getText(page, "Use at least 8 characters")).toBeVisible();
  await checkScreen(page, "register");

  await fillFields(page, { Password: "12345678" });
  await getButton(page, "Create account").click();
  await expect(getText(page, /already has an account/)).toBeVisible();

  await fillFields(page, { Email: `new-${email}` });
  await getButton(page, "Create account").click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
});

test("a password reset through the SMTP server signs the user in", async ({ page, backend }) => {
  const { email } = await createTestUser(backend);
  await page.goto("/");
  await fillFields(page, { Email: email });
  await getButton(page, "Forgot password").click();
  await checkScreen(page, "forgot-password");
  await getButton(page, "Send code").click();

  await fillFields(page, { "Reset code": "AAAA-AAAA", "New password": "new-password" });
  await getButton(page, "Set new password").click();
  await expect(getText(page, /That code is wrong or has expired/)).toBeVisible();
  await checkScreen(page, "reset-password");

  const findCode = () =>
    backend.inbox.messages.find(({ to }) => to === email)?.text.match(/\b[A-Z2-9]{4}[ -]?[A-Z2-9]{4}\b/)?.[0];
  await expect.poll(findCode).toBeDefined();
  await fillFields(page, { "Reset code": findCode().toLowerCase() });
  await getButton(page, "Set new password").click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
});

test("the rate limit message says when to try again", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  await page.goto("/");
  for (let attempt = 0; attempt < 10; attempt++) {
    await page.request.post(`${backend.url}/auth/login`, { data: { email: user.email, password: "wrong-password" } });
  }
  await submitSignIn(page, user);
  await expect(getText(page, "Too many attempts. Try again in 15 min.")).toBeVisible();
});

test("a request without a response times out and offers Retry", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  await page.goto("/");
  await page.route("**/auth/login", () => {}, { times: 1 });
  await page.route("**/unused", () => {}); // Removing the last route would release the intercepted request.
  await submitSignIn(page, user);
  await expect(getText(page, "The server took too long to answer")).toBeVisible({ timeout: 40_000 });
  await getButton(page, "Retry").click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
});

test("a session that ends on the server signs the app out and clears its storage", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const device = await createTestDevice(backend, user);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, user);
  await expect.poll(readStorage).toContain(device.id);

  await user.client.fetchJson("POST", "/auth/logout");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp([device.id, user.email, user.token].join("|")));
});
