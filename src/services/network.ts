export interface NetworkServices {}
