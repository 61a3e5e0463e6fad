import { groupBy } from 'es-toolkit';
import { html, raw } from 'hono/html';
import type { Pilot } from '../world/types';

const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    min-height: 100vh; color: #e8edf4; font: 15px/1.4 system-ui, sans-serif;
    background: radial-gradient(120% 420px at 50% 0, #17344a, transparent) no-repeat #080c12;
  }
  main { max-width: 460px; margin: auto; padding: 40px 20px 0; }
  h1 { margin: 6px 0 8px; font-size: 26px; letter-spacing: -0.02em; }
  h2, .service { font-size: 12px; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }
  h2 { margin: 26px 2px 8px; }
  h2, p, small, details { color: #9aa9bc; }
  .service { color: #6fd0ee; }
  summary { padding: 12px 0; cursor: pointer; }
  details li { font: 12px/1.8 ui-monospace, monospace; overflow-wrap: anywhere; }
  ul { padding: 0; list-style: none; }
  section ul { overflow: hidden; border: 1px solid #223042; border-radius: 12px; background: #101823; }
  section li + li { border-top: 1px solid #223042; }
  a { display: flex; align-items: center; gap: 14px; padding: 12px 14px; color: inherit; text-decoration: none; }
  a:hover, a:focus-visible { background: #1a2738; outline-offset: -2px; }
  section a::after { content: '›'; margin-left: auto; color: #6fd0ee; font-size: 22px; }
  img { flex: none; border-radius: 8px; }
  strong, small { display: block; overflow-wrap: anywhere; }
  small { font-size: 13px; }
  footer { position: sticky; bottom: 0; padding: 28px 0 20px; background: linear-gradient(transparent, #080c12 28px); }
  footer a { justify-content: center; border: 1px solid #34465d; border-radius: 12px; font-weight: 600; }
  html { scroll-padding-bottom: 110px; }
`;

interface SignInRequest {
  pilots: Pilot[];
  scopes: string[];
  /** The authorise address's query, which each pilot's link repeats. */
  search: string;
  cancelUrl: string;
}

function pilotLink({ id, name, blurb }: Pilot, search: string) {
  return html`<li>
    <a href="${search}&pilot=${id}" aria-label="${name}" aria-describedby="about-${id}">
      <img
        src="/images/characters/${id}/portrait?size=128"
        alt=""
        width="48"
        height="48"
        loading="lazy" />
      <span><strong>${name}</strong><small id="about-${id}">${blurb}</small></span>
    </a>
  </li>`;
}

export function signInPage({ pilots, scopes, search, cancelUrl }: SignInRequest) {
  const accounts = Object.entries(groupBy(pilots, (pilot) => pilot.account)).map(
    ([account, members]) =>
      html`<section>
        <h2>${account}</h2>
        <ul>
          ${members.map((pilot) => pilotLink(pilot, search))}
        </ul>
      </section>`
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Choose a test pilot</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <main>
          <p class="service">Stand-in sign-on</p>
          <h1>Choose a test pilot</h1>
          <p>Muster asks to read this pilot’s data. No real account is involved.</p>
          <details>
            <summary>Permissions (${scopes.length})</summary>
            <ul>
              ${scopes.map((scope) => html`<li>${scope}</li>`)}
            </ul>
          </details>
          ${accounts}
          <footer><a href="${cancelUrl}">Cancel</a></footer>
        </main>
      </body>
    </html>`;
}
