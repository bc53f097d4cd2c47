body {
  margin: 0;
  background: #f4eee2;
  color: #241b4d;
  font:
    15px Fredoka-Medium,
    sans-serif;
}
#preview {
  display: flex;
  flex-direction: column;
  height: 100vh;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 20px;
  padding: 10px 20px;
  background: #fff9ee;
  border-bottom: 2px solid #e3d7bf;
}
h1 {
  margin: 0 auto 0 0;
  font: 22px Fredoka-SemiBold;
}
label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
}
select {
  padding: 4px 6px;
  border: 2px solid #d5c5a5;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
}
main {
  flex: 1;
  display: flex;
  flex-wrap: wrap;
  align-content: safe center;
  justify-content: center;
  gap: 16px;
  padding: 12px;
  overflow: auto;
}
section {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
}
footer {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 13px;
  white-space: nowrap;
}
footer select {
  max-width: 72px;
}
a {
  color: #5b34c9;
}
.shell {
  overflow: clip;
  border: 10px solid #1b1633;
  border-radius: 30px;
  background: #1b1633;
  box-shadow: 0 8px 24px #241b4d33;
}
iframe {
  display: block;
  border: 0;
  transform-origin: 0 0;
}
