html {
  color-scheme: dark;
  background: #101114;
  color: #e8e8e8;
  font:
    14px/1.45 NotoSans,
    sans-serif;
}
body {
  margin: 0;
  padding: 16px 24px;
}
h1 {
  margin: 0;
  font-size: 18px;
}
h2 {
  margin: 0;
  font-size: 14px;
  color: #81b0ff;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.workbench {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 24px;
  margin: 12px 0 32px;
}
.workbench > iframe {
  position: sticky;
  top: 12px;
  width: 360px;
  height: 640px;
  border: 10px solid #000;
  border-radius: 30px;
  outline: 2px solid #444;
}
.panel {
  flex: 1;
  min-width: 300px;
  columns: 300px;
  column-gap: 12px;
}
.panel > section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 8px;
  background: #1d1f24;
  break-inside: avoid;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
form {
  display: grid;
  gap: 6px;
  margin-top: 6px;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
label > :is(select, textarea, input:not([type='checkbox'])) {
  width: 55%;
  box-sizing: border-box;
}
button,
input,
select,
textarea {
  font: inherit;
}
button {
  padding: 4px 10px;
  border: 1px solid #555;
  border-radius: 6px;
  background: #33363d;
  color: inherit;
  cursor: pointer;
}
summary {
  cursor: pointer;
}
ol {
  max-height: 200px;
  margin: 0;
  padding: 0;
  overflow: auto;
  overflow-wrap: anywhere;
  list-style: none;
}
p {
  margin: 0;
  color: #aaa;
}
a {
  color: #81b0ff;
}
@media (max-width: 780px) {
  .workbench > iframe {
    position: static;
  }
}
