:root {
  color-scheme: light dark;
  --page: #f8fafc;
  --card: #fff;
  --text: #0f172a;
  --primary: #2563eb;
  --divider: #e2e8f0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a;
    --card: #1e293b;
    --text: #f8fafc;
    --primary: #60a5fa;
    --divider: #334155;
  }
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  padding: 16px max(16px, 50% - 320px) 48px;
}
header {
  background: #1e3a8a;
  color: #fff;
}
main {
  margin-top: -30px;
  border-radius: 30px 30px 0 0;
  background: var(--page);
}
nav {
  display: flex;
  justify-content: space-between;
  align-items: center;
}
nav a {
  padding: 12px 0;
  color: inherit;
}
main a {
  color: var(--primary);
}
h1 {
  margin: 16px 0 0;
  font-size: 32px;
  line-height: 1.2;
}
h2 {
  margin: 24px 0 8px;
  font-size: 18px;
}
p {
  margin: 8px 0;
}
dl div {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--card);
}
dt {
  font-weight: 600;
}
dd {
  margin: 4px 0 0;
}
