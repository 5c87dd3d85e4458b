/** ATECO 2025 digit prefixes by coefficient, from ISTAT's correspondence with ATECO 2007. */
export const ATECO_GROUPS = [
  {coefficients: [0.4], prefixes: '10 11 46 4711 472 472601 473 476991 4773 478 55 56 953'},
  {coefficients: [0.78], prefixes: '64 65 66 69 70 71 72 73 74 75 85 86 87 88 931301'},
  {coefficients: [0.86], prefixes: '41 42 43 433101 433201 4335 68'},
  {coefficients: [0.4, 0.54], prefixes: '47 4726 47732'},
  {
    coefficients: [0.4, 0.67],
    prefixes:
      '354 436 46184 46492 479 523 533 554 564 582 6039 612 775 7911 824009 8561 8697 8791 954 964',
  },
  {coefficients: [0.4, 0.78], prefixes: '733002 733003'},
  {coefficients: [0.4, 0.86], prefixes: '559'},
  {coefficients: [0.62, 0.67], prefixes: '461 461846'},
  {coefficients: [0.67, 0.78], prefixes: '1812 8009 821 862203 8699'},
  {coefficients: [0.67, 0.86], prefixes: '433 4934 682002 812209 913001'},
  {coefficients: [0.4, 0.67, 0.78], prefixes: '7491'},
  {coefficients: [0.4, 0.67, 0.86], prefixes: '6831'},
];
