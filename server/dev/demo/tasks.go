package demo

func (seed *seeder) seedTasks() {} // UNIMPLEMENTED
