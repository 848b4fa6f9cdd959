// Lateness is shown in whole minutes and rounded up, so that nothing is "0 min late".
export const minutesLate = (lateS = 0) => Math.ceil(lateS / 60);
