export function createBilling() {}
