export interface RegisteredVehicle {
  unknown?: boolean;
  paid?: boolean;
  kw?: number;
  euroClass?: number;
  monthsLate?: number;
}

export const SAMPLE_VEHICLES = {
  due: { plate: 'GK482TR', kw: 70, euroClass: 6 },
  late: { plate: 'EW915HB', kw: 110, euroClass: 5, monthsLate: 4 },
  paid: { plate: 'FN203LC', paid: true },
  unknown: { plate: 'HZ000ZZ', unknown: true },
};

/** The one tax code that the simulated agency turns down. */
export const UNKNOWN_TRIBUTE = '9999';
