body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #d8dfeb;
  color: #0f172a;
  font:
    13px 'PlusJakartaSans-Medium',
    sans-serif;
}
#phone {
  position: sticky;
  top: 16px;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #0f172a;
  border-radius: 40px;
  background: #fff;
}
#panel {
  width: 340px;
}
section {
  margin-bottom: 10px;
  padding: 12px;
  border-radius: 16px;
  background: #fff;
}
h1 {
  font-size: 20px;
}
h2 {
  margin: 0 0 6px;
  font-size: 14px;
}
p {
  margin: 6px 0;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 28px;
}
button {
  margin: 3px;
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: #dbeafe;
  color: #152d5e;
  font: inherit;
  cursor: pointer;
}
select,
input[type='number'] {
  box-sizing: border-box;
  width: 130px;
  font: inherit;
}
