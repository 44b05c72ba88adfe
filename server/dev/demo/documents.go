package demo

func (seed *seeder) seedDocuments() {} // UNIMPLEMENTED
