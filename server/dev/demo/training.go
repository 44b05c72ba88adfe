package demo

func (seed *seeder) seedTraining() {} // UNIMPLEMENTED
