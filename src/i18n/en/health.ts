export const health = {
  title: "Health",
  period: "Period",
  latest: "Updated {{age}}",
  noData: "No data",
  noDataInPeriod: "Nothing reported in this period",
  empty: {
    title: "This device has not reported health data",
    message: "Steps and heart rate appear here if the tracker measures them.",
  },
  offline: { title: "Health data needs a connection", message: "It will load as soon as you are back online." },
  steps: {
    title: "Steps",
    unit_one: "step · {{day}}",
    unit_other: "steps · {{day}}",
    value_one: "{{value}} step",
    value_other: "{{value}} steps",
    average: "Daily average",
    chart: "Steps per day",
  },
  heartRate: {
    title: "Heart rate",
    unit: "bpm",
    value: "{{average}} bpm ({{min}}–{{max}})",
    average: "Average and range",
    chart: "Heart rate per day",
  },
} as const;
