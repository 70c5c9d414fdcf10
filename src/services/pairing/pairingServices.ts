export interface PairingServices {}
