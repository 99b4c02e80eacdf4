import { html } from 'hono/html';

export function renderConsentPage(vendorName: string) {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${vendorName} stand-in</title>
      <style>
        body {
          max-width: 22rem;
          margin: 4rem auto;
          padding: 0 1rem;
          font: 16px/1.5 system-ui;
        }
        button {
          width: 100%;
          margin-top: 0.75rem;
          padding: 0.75rem;
          font: inherit;
        }
      </style>
      <h1>${vendorName} stand-in</h1>
      <p>Muster asks to read your sleep, recovery and workouts.</p>
      <p>This page is served on your own machine. Allowing links a new account with sample data.</p>
      <form method="post">
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="deny">Deny</button>
      </form>
    </html>`;
}
