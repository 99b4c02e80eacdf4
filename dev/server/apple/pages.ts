import { html } from 'hono/html';

const DEFAULT_EMAIL = 'apple@example.test';

function renderPage(content: ReturnType<typeof html>) {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <link rel="icon" href="data:," />
      <title>Apple stand-in</title>
      <body style="font-family: system-ui; margin: 2rem; line-height: 2">
        ${content}
      </body>
    </html>`;
}

/** The form posts to its own URL, whose query holds the authorization request. */
export function renderConsentPage() {
  return renderPage(
    html`<h1>Apple stand-in</h1>
      <form method="post">
        <label>Apple Account <input name="email" type="email" value="${DEFAULT_EMAIL}" /></label>
        <p>
          <button name="decision" value="continue">Continue</button>
          <button name="decision" value="cancel">Cancel</button>
        </p>
      </form>`,
  );
}

/** Implements `response_mode=form_post`: the browser posts `fields` to `redirectUri`. */
export function renderFormPostPage(redirectUri: string, fields: Record<string, string>) {
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return renderPage(
    html`<form method="post" action="${redirectUri}">${inputs}</form>
      <script>
        document.forms[0].submit();
      </script>`,
  );
}
