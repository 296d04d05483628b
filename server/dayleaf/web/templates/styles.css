:root {
  color-scheme: light dark;
  --background: #ffffff;
  --card: #ffffff;
  --foreground: #1c1917;
  --muted-foreground: #57534e;
  --border: #e7e5e4;
  --primary: #087a43;
  --on-primary: #ffffff;
  --primary-tint: #e7f6ee;
  --destructive: #b91c1c;
  --destructive-tint: #fdecec;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c1917;
    --card: #292524;
    --foreground: #fafaf9;
    --muted-foreground: #d6d3d1;
    --border: #44403c;
    --primary: #4ade80;
    --on-primary: #052e16;
    --primary-tint: #1b3527;
    --destructive: #fca5a5;
    --destructive-tint: #3f2222;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 38rem;
  margin-inline: auto;
  padding: 1.25rem;
  background: var(--background);
  color: var(--foreground);
  font:
    1.125rem/1.55 Rubik,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  margin-block-end: 1.5rem;
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 700;
}
main,
form {
  display: grid;
  gap: 1rem;
}
h1 {
  font-size: min(1.75rem, 7vw);
  line-height: 1.25;
  hyphens: auto;
}
h2 {
  margin-block-start: 0.75rem;
  font-size: 1.375rem;
  line-height: 1.3;
}
p,
dd {
  color: var(--muted-foreground);
}
dt,
label {
  font-weight: 600;
}
dd + dt {
  margin-block-start: 1rem;
  padding-block-start: 1rem;
  border-block-start: 1.5px solid var(--border);
}
a {
  color: var(--primary);
}
input {
  width: 100%;
  min-height: 3.5rem;
  margin-block-start: 0.375rem;
  padding-inline: 1rem;
  border: 1.5px solid var(--muted-foreground);
  border-radius: 1rem;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 400;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.hero {
  display: grid;
  gap: 1rem;
  justify-items: center;
  text-align: center;
}
.companion {
  width: 11rem;
  padding: 1.25rem;
  border-radius: 50%;
  background: var(--primary-tint);
}
.card,
.notice {
  padding: 1rem 1.25rem;
  border-radius: 1.25rem;
}
.card {
  border: 1.5px solid var(--border);
  background: var(--card);
}
.notice {
  background: var(--primary-tint);
  color: var(--foreground);
}
.notice.error {
  background: var(--destructive-tint);
  color: var(--destructive);
}
.code {
  color: var(--primary);
  direction: ltr;
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-align: center;
}
.button {
  display: grid;
  place-items: center;
  min-height: 3.5rem;
  padding: 0.5rem 1.5rem;
  border: 1.5px solid transparent;
  border-radius: 1.75rem;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.85;
}
.button.secondary {
  border-color: var(--border);
  background: none;
  color: var(--foreground);
}
.button.destructive {
  background: var(--destructive);
  color: var(--background);
}
.links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.25rem;
}
.links a {
  min-width: 3rem;
  padding-block: 0.75rem;
}
footer {
  margin-block-start: 2.5rem;
  padding-block-start: 0.5rem;
  border-block-start: 1.5px solid var(--border);
  font-size: 1rem;
}
footer a {
  color: var(--muted-foreground);
}
footer a[aria-current] {
  font-weight: 700;
  text-decoration: none;
}
