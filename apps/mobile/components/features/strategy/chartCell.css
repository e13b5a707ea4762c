.chart-cell {
  flex: 1;
  min-width: 0;
  height: 20px;
  padding-top: 2px;
  font-size: 13px;
  line-height: 20px;
  text-align: center;
  white-space: nowrap;
  border-radius: 4px;
}

.chart-cell.wide {
  flex: 1.5;
}
