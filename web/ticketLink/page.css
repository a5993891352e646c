/* The colours are those of theme/tokens.ts, set by page.ts. The app's typeface would double the page's weight. */
* {
  box-sizing: border-box;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  text-align: center;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 6px 16px;
  background: linear-gradient(var(--headerTop), var(--headerBottom));
}
h1 {
  font-size: 1.25rem;
}
h2,
p {
  padding: 0 16px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
button,
select,
a {
  display: block;
  min-width: 44px;
  min-height: 44px;
  padding: 11px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--tint);
  color: var(--action);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
:is(button, a):active {
  opacity: 0.6;
}
button:disabled {
  color: var(--faint);
}
nav {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 4px;
  font-weight: 600;
}
nav button {
  padding: 0 16px 4px;
  font-size: 1.75rem;
}
article {
  overflow: hidden;
  padding-bottom: 12px;
  border-radius: 24px;
  background: var(--surface);
}
.filled {
  background: var(--action);
  color: var(--surface);
}
.pages {
  display: flex;
  flex: 1;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.pages > section {
  display: grid;
  flex: 0 0 100%;
  grid-template-columns: minmax(0, 416px);
  grid-auto-rows: max-content;
  justify-content: center;
  gap: 8px;
  overflow-y: auto;
  padding: 12px 16px;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}
.band {
  padding: 10px;
  color: var(--surface);
  font-weight: 600;
}
.code {
  width: clamp(205px, 100dvh - 300px, 328px);
  max-width: 100%;
  margin: auto;
}
.code svg {
  display: block;
}
.number {
  padding: 4px 16px;
  font-weight: 600;
}
.status {
  display: inline-block;
  margin-left: 8px;
  padding: 4px 10px;
  border-radius: 99px;
  font-size: 0.75rem;
  vertical-align: middle;
}
.small {
  color: var(--secondary);
  font-size: 0.875rem;
}
.remark {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
  font-size: 0.875rem;
  text-align: start;
}
.message {
  padding: 48px 24px;
  color: var(--secondary);
}
.warning {
  padding: 8px 16px;
  background: var(--warningTint);
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}
