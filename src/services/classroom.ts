export interface ClassroomServices {}
