:root {
  color-scheme: light dark;
  --background: #fffefb;
  --panel: #f3f1ec;
  --text: #1c1d21;
  --secondary-text: #585b66;
  --border: #e2dfd8;
  --accent: var(--brand);
  --gutter: 20px;
  --content-width: 640px;
  --serif: Charter, Georgia, 'Noto Serif', serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #15161a;
    --panel: #212329;
    --text: #ecebe8;
    --secondary-text: #a9acb6;
    --border: #30323a;
    --accent: color-mix(in srgb, var(--brand) 45%, white);
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
}

small {
  display: block;
  font-size: 0.78rem;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px max(var(--gutter), (100% - var(--content-width)) / 2);
  background: var(--brand);
  color: white;
}

header strong,
.logo {
  font: 700 1.35rem/1.15 var(--serif);
}

.logo {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 6px;
  background: white;
  color: var(--brand);
}

main {
  max-width: var(--content-width);
  margin: 0 auto;
  padding: 24px var(--gutter) 40px;
}

h1 {
  margin: 0;
  font: 700 clamp(1.5rem, 6.8vw, 2.3rem) / 1.2 var(--serif);
  letter-spacing: -0.01em;
}

.label {
  margin: 0 0 8px;
  color: var(--accent);
  font-size: 0.78rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.summary {
  margin: 12px 0 16px;
  color: var(--secondary-text);
  font-size: 1.06rem;
}

.byline {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  color: var(--secondary-text);
  font-size: 0.82rem;
}

img {
  display: block;
  border-radius: 6px;
  background: var(--panel);
  object-fit: cover;
}

article img {
  width: 100%;
  aspect-ratio: 16 / 9;
}

.text {
  font: 1.1rem/1.65 var(--serif);
}

.notice {
  margin: 24px 0 32px;
  padding: 12px 16px;
  border-radius: 6px;
  background: var(--panel);
  color: var(--secondary-text);
  font-size: 0.85rem;
}

nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 0;
  border-top: 1px solid var(--border);
  color: inherit;
  font-weight: 600;
  line-height: 1.35;
  text-decoration: none;
}

nav small {
  margin-bottom: 2px;
  color: var(--secondary-text);
  font-weight: 400;
}

nav img {
  flex: none;
  width: 72px;
  height: 72px;
}
