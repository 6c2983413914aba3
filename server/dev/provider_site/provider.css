* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 26rem;
  margin: 0 auto;
  padding: 20px;
  color: #1d1b26;
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
.options button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

header strong,
a {
  color: #4b36c9;
}

.tag {
  padding: 2px 8px;
  border-radius: 4px;
  background: #ffe9b8;
  color: #6b4300;
  font-size: 0.75rem;
  font-weight: 700;
}

main,
form {
  display: grid;
  gap: 14px;
}

main {
  margin: 28px 0 8px;
}

h1 {
  font-size: 2rem;
  line-height: 1.25;
}

h1 small,
h2,
label,
footer {
  display: grid;
  gap: 4px;
  color: #5d5a6b;
  font-size: 0.875rem;
  font-weight: 500;
}

input,
select,
button {
  width: 100%;
  min-height: 46px;
  padding: 0 12px;
  border: 1px solid #cfcdd9;
  border-radius: 6px;
  background: #fff;
  color: #1d1b26;
  font: inherit;
  font-size: 1rem;
}

button {
  cursor: pointer;
}

.primary {
  border: 0;
  background: #4b36c9;
  color: #fff;
  font-weight: 600;
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.options {
  gap: 8px;
  margin-top: 12px;
}

.options button {
  font-size: 0.875rem;
}

.error {
  padding: 12px;
  border-radius: 6px;
  background: #fdecee;
  color: #b01f30;
}

a {
  padding: 12px 0;
  text-align: center;
}

footer {
  text-align: center;
}
